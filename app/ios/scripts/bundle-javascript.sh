#!/bin/bash
# Xcode build phase: embeds the Hermes bundle. A Debug build loads its bundle from Metro instead.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

resolve_package_directory() {
  dirname "$("$NODE_BINARY" --print "require.resolve('$1/package.json')")"
}

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi
export PROJECT_ROOT="$(dirname "$SRCROOT")"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$(resolve_package_directory expo)/bin/cli"
export BUNDLE_COMMAND=export:embed

"$(resolve_package_directory react-native)/scripts/react-native-xcode.sh"
