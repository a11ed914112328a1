import httpx


def create_asgi_client(app, **transport_options):
    transport = httpx.ASGITransport(app, **transport_options)
    return httpx.AsyncClient(transport=transport, base_url="http://test")
