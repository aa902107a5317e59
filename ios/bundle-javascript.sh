#!/bin/sh
# Xcode's "Bundle React Native code and images" phase runs this after it has loaded .xcode.env.local.
set -e

case "$CONFIGURATION:$CHALKLINE_API_URL" in
  Debug:* | Release:https://?*) ;;
  *)
    echo "error: CHALKLINE_API_URL must be an https:// URL: value=$CHALKLINE_API_URL" >&2
    exit 1
    ;;
esac

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
