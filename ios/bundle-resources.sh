#!/bin/bash
# An Xcode build phase. Copies the files that are not in the repository into the app's bundle.
set -euo pipefail

cd "$SRCROOT/.."
resources_directory=$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH

if [ ! -f build/pack/pack.json ]; then
  echo 'error: build/pack/pack.json does not exist. Run "npm run content:build".' >&2
  exit 1
fi
if [ "$CONFIGURATION" = Release ]; then
  PATH=$(dirname "$NODE_BINARY"):$PATH npm run content:verify
fi

rm -rf "$resources_directory/pack" "$resources_directory/GoogleService-Info.plist"
mkdir -p "$resources_directory/pack"
cp build/pack/pack.json build/pack/pack-*.zip "$resources_directory/pack"

if [ -f ios/GoogleService-Info.plist ]; then
  cp ios/GoogleService-Info.plist "$resources_directory"
fi
