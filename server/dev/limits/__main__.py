"""Sends input past each size limit to a production web worker whose memory is capped. It needs Linux."""

import re
import resource
import sys
import time
from pathlib import Path

from dev.limits.inputs import MEGABYTE, ExcessiveInput, generate_inputs
from dev.stack.client import HttpClient, connect_directly, publish_site, sign_in
from dev.stack.installation import HOSTNAME, Installation, create_installation
from dev.stack.processes import limit_run_time

MAX_MEMORY_BYTES = 384 * MEGABYTE
MAX_RESPONSE_SECONDS = 2
RUN_TIMEOUT_SECONDS = 300


def find_worker_pid(master_pid: int) -> int:
    return int(Path(f"/proc/{master_pid}/task/{master_pid}/children").read_text())


def read_peak_megabytes(pid: int) -> int:
    (peak_kilobytes,) = re.findall(r"VmHWM:\s+(\d+)", Path(f"/proc/{pid}/status").read_text())
    return int(peak_kilobytes) // 1024


def check_input(client: HttpClient, excessive_input: ExcessiveInput) -> bool:
    """Print the outcome, and return whether it is the expected refusal within MAX_RESPONSE_SECONDS."""
    # The worker closes a connection whose body it has not read.
    headers = {"Content-Type": excessive_input.content_type, "Connection": "close"}
    started_at = time.monotonic()
    response = client.send_request("POST", excessive_input.path, headers, body=excessive_input.body)
    elapsed_seconds = time.monotonic() - started_at
    is_expected = response.status == excessive_input.expected_status and elapsed_seconds < MAX_RESPONSE_SECONDS
    verdict = "ok" if is_expected else "FAILED"
    print(f"{excessive_input.name:42}{response.status}{elapsed_seconds * 1000:7.0f} ms  {verdict}")
    return is_expected


def check_limits(installation: Installation) -> bool:
    installation.environment["WEB_CONCURRENCY"] = "1"
    installation.run_management_command("migrate")
    installation.run_management_command("collectstatic", "--no-input")
    installation.start_unit("mail")
    web = installation.start_web_unit()
    client = connect_directly(web.port)
    sign_in(client, installation)
    site_path = publish_site(client)

    worker_pid = find_worker_pid(web.popen.pid)
    resource.prlimit(worker_pid, resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    initial_megabytes = read_peak_megabytes(worker_pid)
    results = [check_input(client, excessive_input) for excessive_input in generate_inputs(site_path)]
    print(f"The worker's peak resident memory rose from {initial_megabytes} to {read_peak_megabytes(worker_pid)} MB.")
    return all(results)


def main() -> None:
    limit_run_time(RUN_TIMEOUT_SECONDS)
    with create_installation(f"https://{HOSTNAME}") as installation:
        if not check_limits(installation):
            sys.exit("An input was not refused with its expected status within the time limit.")


if __name__ == "__main__":
    main()
