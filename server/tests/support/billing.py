PRO = "app.clearwell.pro"
SEATS_5 = "app.clearwell.pro.seats5"
SEATS_25 = "app.clearwell.pro.seats25"
NO_ENTITLEMENT = {"proUntil": None, "seatLimit": 0, "productId": None, "store": None, "willRenew": False}


def post_receipt(client, store, token):
    """Always claims the largest plan, which the server must not trust."""
    return client.post("/billing/verify", json={"store": store, "productId": SEATS_25, "token": token})


def get_entitlement(client):
    return client.get_status()["entitlement"]
