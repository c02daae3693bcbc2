#!/usr/bin/env bash
# Checks a running installation through its public address. Usage: check.sh [URL of a published site]
set -euo pipefail
: "${PUBLIC_URL:?}"
failure_count=0

# Usage: assert_response DESCRIPTION PATTERN CURL_ARGUMENTS... PATTERN must match a line of the headers or the body.
assert_response() {
  local description=$1 pattern=$2 response
  shift 2
  response=$(curl --silent --show-error --include --compressed --http1.1 --max-time 30 "$@" || true)
  if grep --quiet --ignore-case --extended-regexp "$pattern" <<<"$response"; then
    echo "ok    $description"
  else
    echo "FAIL  $description: no line matches '$pattern'. Status: ${response%%$'\r'*}"
    failure_count=$((failure_count + 1))
  fi
}

assert_response 'PostgreSQL and Redis answer' '"status": "ok"' "$PUBLIC_URL/ready"
assert_response 'The API requires a token' '"code": ?"not_authenticated"' "$PUBLIC_URL/api/me"
assert_response 'HSTS is on' '^strict-transport-security: max-age' "$PUBLIC_URL/api/me"
assert_response 'Internal routes are hidden' '^HTTP/1.1 404' "$PUBLIC_URL/internal/certificate-permission"
assert_response 'The WebSocket server requires a token' '^HTTP/1.1 403' "$PUBLIC_URL/ws/live" \
  --header 'Connection: Upgrade' --header 'Upgrade: websocket' --header 'Sec-WebSocket-Version: 13' \
  --header "Sec-WebSocket-Key: $(head --bytes 16 /dev/urandom | base64)"

stylesheet_path=$(curl --silent --max-time 30 "$PUBLIC_URL/legal/en/terms" | grep --only-matching '/static/[^"]*\.css' || true)
assert_response 'Static files are cached for a year' '^cache-control: .*immutable' "$PUBLIC_URL$stylesheet_path"

if [ $# -gt 0 ]; then
  assert_response 'The site is published' '^HTTP/1.1 200' "$1"
  assert_response 'The site has a strict CSP' "^content-security-policy: default-src 'none'" "$1"
fi

exit $((failure_count > 0))
