#!/usr/bin/env bash
# Starts Janus on loopback addresses, with the secret that server/dev/settings.py defaults to.
export JANUS_API_SECRET=${JANUS_API_SECRET:-development-only-key-that-is-not-secret}
export JANUS_MEDIA_ADDRESS=${JANUS_MEDIA_ADDRESS:-127.0.0.2}
exec "$(dirname "$0")/../../server/janus/start.sh" "$@"
