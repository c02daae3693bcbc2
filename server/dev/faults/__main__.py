"""`npm run faults` sends writes while servers fail, then verifies them. docs/reliability.md describes the run."""

import random
import sys
import time
from collections import Counter
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from dev.faults import verification, workload
from dev.faults.live_client import LiveClient
from dev.faults.outages import list_faults
from dev.stack.client import CLIENT_COUNT, HttpClient, connect_directly, publish_site, sign_in
from dev.stack.installation import HOSTNAME, Installation, create_installation
from dev.stack.processes import limit_run_time, wait_until

RUN_TIMEOUT_SECONDS = 600
OUTBOX_TIMEOUT_SECONDS = 180
LIVE_UPDATE_TIMEOUT_SECONDS = 10
# Every fifth write is sent twice at once, as when a client retries a request that is still running.
DUPLICATE_INTERVAL = 5


def run_phase(client: HttpClient, writes: list[workload.Write], inject_fault: Callable[[], None]) -> str:
    """Send `writes`, inject the fault once a quarter of them is acknowledged, and describe the result."""
    requests = [write for index, write in enumerate(writes) for _ in range(1 if index % DUPLICATE_INTERVAL else 2)]
    executor = ThreadPoolExecutor(CLIENT_COUNT)
    try:
        futures = [executor.submit(workload.send_until_acknowledged, client, write) for write in requests]
        futures[len(futures) // 4].result()
        inject_fault()
        results = [future.result() for future in futures]
    finally:
        executor.shutdown(cancel_futures=True)
    failures = Counter(failure for result in results for failure in result.failures)
    slowest_seconds = max(result.slowest_attempt_seconds for result in results)
    return f"{len(writes)} writes, slowest attempt {slowest_seconds:.2f} s, retries {dict(failures) or 0}"


def wait_for_live_updates(installation: Installation, live_client: LiveClient, site_path: str) -> None:
    """The app must learn of the phase's last write, and then of a new one."""
    ((age_seconds,),) = installation.query_rows("SELECT extract(epoch FROM now() - max(answered_at)) FROM guests_guest")
    last_write_at = time.monotonic() - float(age_seconds)
    wait_until(lambda: live_client.last_refetch_at > last_write_at, "the app refetches", LIVE_UPDATE_TIMEOUT_SECONDS)

    edited_at = time.monotonic()
    live_client.client.call_api("PATCH", site_path, json={"city": "Puebla"})
    wait_until(lambda: live_client.last_refetch_at > edited_at, "the app sees an edit", LIVE_UPDATE_TIMEOUT_SECONDS)


def run_faults(installation: Installation) -> dict[str, bool]:
    installation.run_management_command("migrate")
    installation.run_management_command("collectstatic", "--no-input")
    celery_workers = [installation.start_unit("worker"), installation.start_unit("mail")]
    installation.start_unit("beat")
    web, live = installation.start_web_unit(), installation.start_live_unit()

    owner_client, guest_client = connect_directly(web.port), connect_directly(web.port)
    sign_in(owner_client, installation)
    site_path = publish_site(owner_client)
    answers_by_token = workload.create_guests(owner_client, installation, site_path)
    payments = workload.create_payments(owner_client, site_path)
    live_client = LiveClient(owner_client, live.port)
    live_client.start()

    secret = installation.environment["BANK_TRANSFER_CALLBACK_SECRET"]
    writes = [workload.build_rsvp(token, answer) for token, answer in answers_by_token.items()]
    writes += [workload.build_callback(payment, secret) for payment in payments]
    random.Random(0).shuffle(writes)
    faults = list_faults(installation, web, celery_workers)
    for index, (name, inject_fault) in enumerate(faults.items()):
        print(f"{name:30} {run_phase(guest_client, writes[index :: len(faults)], inject_fault)}", flush=True)
        wait_for_live_updates(installation, live_client, site_path)

    finished_at = time.monotonic()
    wait_until(lambda: verification.is_outbox_empty(installation), "the outbox is empty", OUTBOX_TIMEOUT_SECONDS)
    print(f"The outbox was empty {time.monotonic() - finished_at:.0f} s after the last fault.")
    print(f"The WebSocket connected {live_client.connection_count} times.")
    balance = owner_client.call_api("GET", f"{site_path}/balance")
    return {
        **verification.check_rsvps(installation, answers_by_token),
        **verification.check_payments(installation, payments, balance["balance_cents"]),
        **verification.check_emails(installation, len(payments)),
    }


def main() -> None:
    limit_run_time(RUN_TIMEOUT_SECONDS)
    with create_installation(f"https://{HOSTNAME}") as installation:
        results = run_faults(installation)
        for description, has_passed in results.items():
            print(f"{'ok' if has_passed else 'FAIL':5} {description}")
        if not all(results.values()):
            sys.exit(1)


if __name__ == "__main__":
    main()
