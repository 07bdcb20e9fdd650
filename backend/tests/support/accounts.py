OWNER_EMAIL = "owner@example.com"


def request_code(client, email=OWNER_EMAIL):
    return client.post("/auth/request", json={"email": email})


def verify_code(client, code, email=OWNER_EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, mailbox, email=OWNER_EMAIL):
    """Return the request headers of a new session."""
    request_code(client, email).raise_for_status()
    response = verify_code(client, mailbox.get_latest_code(email), email)
    return {"Authorization": f"Bearer {response.json()['token']}"}


def get_session_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")
