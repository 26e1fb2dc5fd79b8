#!/bin/sh
# An Xcode build phase: builds the engine and copies it into the app bundle.
set -e

cd "$SRCROOT/.."
PATH="$(dirname "$NODE_BINARY"):$PATH" npm run build:engine
rsync -aL --delete build/engine/ "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/engine/"
