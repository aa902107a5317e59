#!/usr/bin/env bash
# Starts an installed Janus with the configuration in this directory. Arguments go to Janus.
set -euo pipefail

exit_with_error() {
  echo "$1" >&2
  exit 1
}

command -v janus >/dev/null || exit_with_error "janus is not on PATH; see docs/live-classes.md."
[[ ${JANUS_API_SECRET:-} =~ ^[A-Za-z0-9_-]{32,}$ ]] ||
  exit_with_error "JANUS_API_SECRET must be at least 32 letters, digits, hyphens or underscores."

# Janus skips lo, and uses every interface if no other one has the address.
interface=$(ip -brief -4 address show up to "${JANUS_MEDIA_ADDRESS:?}/32" | awk '$1 != "lo"')
[[ -n $interface ]] ||
  exit_with_error "No interface other than lo has JANUS_MEDIA_ADDRESS=$JANUS_MEDIA_ADDRESS; see docs/live-classes.md."

config_directory=$(mktemp -d)
trap 'kill $(jobs -p) 2>/dev/null || true; wait; rm -r "$config_directory"' EXIT
for template_path in "$(dirname "$0")"/*.jcfg; do
  config=$(<"$template_path")
  config=${config//@JANUS_API_SECRET@/$JANUS_API_SECRET}
  echo "${config//@JANUS_MEDIA_ADDRESS@/$JANUS_MEDIA_ADDRESS}" >"$config_directory/${template_path##*/}"
done

# Each peer connection uses several file descriptors.
ulimit -Sn hard
janus --configs-folder "$config_directory" --config "$config_directory/janus.jcfg" \
  --interface "$JANUS_MEDIA_ADDRESS" --disable-colors "$@" &
wait $!
