#!/bin/bash
# Xcode build phase: checks the release API address and copies the optional Firebase file.
set -eu

if [[ "$CONFIGURATION" == Release ]] && ! grep -Eqs "^API_URL=[\"']?https://" "$SRCROOT/../.env.release"; then
  echo "error: API_URL in app/.env.release must start with https://" >&2
  exit 1
fi

firebase_file_name=GoogleService-Info.plist
resource_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resource_directory"
rm -f "$resource_directory/$firebase_file_name"
if [[ -f "$SRCROOT/$firebase_file_name" ]]; then
  cp "$SRCROOT/$firebase_file_name" "$resource_directory/"
fi
