#!/usr/bin/env bash
# Usage: CONFIGURATION=Release bash scripts/check-coach-url.sh PROJECT_DIRECTORY
# Xcode build phase. Fails a release build whose COACH_URL getCoachUrl would reject at launch.
set -euo pipefail

# React Native sets __DEV__ by the same pattern.
if [[ "$CONFIGURATION" == *Debug* ]]; then
  exit 0
fi

# react-native-config compiles ENVFILE into the app, or .env without it.
cd "$1"
env_file="${ENVFILE:-.env}"
https_pattern="^(export +)?COACH_URL *= *[\"']?https://[[:alnum:]]"

if ! grep -Eqs "$https_pattern" "$env_file"; then
  # Xcode lists a line that starts with "error:" as a build error.
  echo "error: A $CONFIGURATION build requires an https:// COACH_URL in $env_file." \
    'See docs/devices.md.' >&2
  exit 1
fi
