def send_mailing(client, site, kind="invitation", **fields):
    return client.post(f"/api/sites/{site.id}/mailings", {"kind": kind, **fields})


def get_mailing(client, site, response):
    """The mailing that `response` created, as it stands after the outbox has run."""
    return client.get(f"/api/sites/{site.id}/mailings/{response.json()['id']}").json()


def list_recipients(smtp_server):
    return sorted(message["To"] for message in smtp_server.messages)
