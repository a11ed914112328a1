"""An HTTP server on the loopback interface that responds like Nominatim's /search."""

import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from tests.support.threaded_server import LOOPBACK_HOST


def build_search_result(**fields):
    """Return one result in the jsonv2 format."""
    return {
        "place_id": 258012345,
        "licence": "Data © OpenStreetMap contributors, ODbL 1.0. http://osm.org/copyright",
        "osm_type": "way",
        "osm_id": 123456789,
        "lat": "51.1489000",
        "lon": "0.8712000",
        "category": "building",
        "type": "house",
        "place_rank": 30,
        "importance": 9.99999999995449e-06,
        "addresstype": "building",
        "name": "",
        "display_name": "14, Linden Road, Ashford, Kent",
        "boundingbox": ["51.1488500", "51.1489500", "0.8711500", "0.8712500"],
    } | fields


@dataclass
class SearchRequest:
    path: str
    query: dict[str, str]
    user_agent: str


class NominatimServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), SearchHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.status = 200
        self.body = json.dumps([build_search_result()])
        self.requests = []


class SearchHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        request = SearchRequest(url.path, dict(parse_qsl(url.query)), self.headers["User-Agent"])
        self.server.requests.append(request)
        self.send_response_only(self.server.status)
        self.send_header("Content-Type", "application/json; charset=utf-8")
        self.end_headers()
        self.wfile.write(self.server.body.encode())
