#!/usr/bin/env bash
# Runs a command beside its own Janus and Redis, in a network that has only loopback addresses.
# The kernel removes the namespaces, and every process in them, when the command exits.
set -euo pipefail

if [[ $$ != 1 ]]; then
  if [[ $EUID != 0 ]]; then
    echo "Creating a network namespace needs root: uid=$EUID" >&2
    exit 1
  fi
  exec unshare --net --pid --mount-proc --fork --kill-child "$0" "$@"
fi

wait_for_port() {
  for _ in {1..300}; do
    (: >"/dev/tcp/127.0.0.1/$1") 2>/dev/null && return
    sleep 0.1
  done
  echo "Nothing is listening after 30 seconds: port=$1" >&2
  exit 1
}

export JANUS_MEDIA_ADDRESS=127.0.0.2
export JANUS_URL=http://127.0.0.1:8088/janus
export REDIS_URL=redis://127.0.0.1:6379/0
JANUS_API_SECRET=$(openssl rand -hex 32)
export JANUS_API_SECRET

ip link set lo up
ip link add media0 type veth peer name media1
ip address add "$JANUS_MEDIA_ADDRESS/32" dev media0
for interface in media0 media1; do
  ip link set "$interface" addrgenmode none
  ip link set "$interface" up
done

redis-server --bind 127.0.0.1 --save '' --dir /tmp --dbfilename unused.rdb >/dev/null &
"$(dirname "$0")/start-janus.sh" --debug-level 2 &
wait_for_port 6379
wait_for_port 8088
"$@"
