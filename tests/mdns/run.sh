#!/usr/bin/env bash
# Pairs and syncs two devices over real mDNS, between two network namespaces that reach nothing else.
set -euo pipefail
cd "$(dirname "$0")/../.."

one="creative-notes-$$-one"
two="creative-notes-$$-two"

if [ "$(id -u)" != 0 ] || ! ip netns add "$one" 2>/dev/null; then
  echo "mDNS test: not run (it needs Linux, iproute2, and root to make network namespaces)"
  exit 0
fi
trap 'ip netns delete "$one"; ip netns delete "$two"' EXIT
ip netns add "$two"
ip link add lan netns "$one" type veth peer name lan netns "$two"

host=1
for namespace in "$one" "$two"; do
  ip -n "$namespace" address add "192.0.2.$((host++))/24" dev lan
  ip -n "$namespace" link set lo up
  ip -n "$namespace" link set lan up
  ip -n "$namespace" route add 224.0.0.0/4 dev lan
done

timeout 180 node --import tsx tests/mdns/check.ts "$one" "$two"
