#!/usr/bin/env bash
# Installs the committed app outside the checkout, from `npm pack` and from a git URL, and runs the
# first acceptance checks against each. It compiles SQLite several times, so `npm test` leaves it out.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT
cd "$work"

try() {
  local name=$1 source=$2
  mkdir "$name"
  (cd "$name" && npm init --yes >/dev/null && npm install --no-audit --no-fund "$source")
  local command=$work/$name/node_modules/.bin/creative-notes
  "$command" --version
  "$command" --help
  (cd "$checkout" && INSTALLED_CLI=$command npx playwright test --project=desktop --grep '@check-[1237]\b')
}

git clone --quiet "$checkout" source
(cd source && npm pack --loglevel warn --pack-destination "$work" && git diff --exit-code)
try packed "$work"/creative-notes-*.tgz
try cloned "git+file://$work/source"
