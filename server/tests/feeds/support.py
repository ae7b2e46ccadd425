from pathlib import Path
from xml.sax.saxutils import escape

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def build_entry(**fields):
    """Return an RSS item that is a clear scam warning. A None value omits its element."""
    elements = {
        "guid": "1",
        "title": "Scam alert: fake parcel texts",
        "link": "https://office.example/parcels",
        "description": "Texts ask you for a small fee.",
        "pubDate": "Tue, 20 Oct 2026 08:00:00 GMT",
        **fields,
    }
    content = "".join(
        f"<{name}>{escape(text)}</{name}>" for name, text in elements.items() if text is not None
    )
    return f"<item>{content}</item>"


def build_feed(*entries):
    channel = f"<channel><link>https://office.example/</link>{''.join(entries)}</channel>"
    return f'<rss version="2.0">{channel}</rss>'.encode()


def write_sources(settings, urls_by_id, enabled=True):
    tables = [
        f"""
        [[sources]]
        id = "{source_id}"
        url = "{url}"
        region = "GB"
        credit = "Consumer Office"
        time_zone = "Europe/London"
        enabled = {str(enabled).lower()}
        """
        for source_id, url in urls_by_id.items()
    ]
    settings.sources_file.write_text("".join(tables))


class FeedServer:
    """The only configured source, served on loopback."""

    def __init__(self, httpserver, settings):
        self.httpserver = httpserver
        self.url = httpserver.url_for("/feed")
        write_sources(settings, {"office": self.url})

    def set_response(self, content, **response_options):
        self.httpserver.clear_all_handlers()
        self.httpserver.expect_request("/feed").respond_with_data(content, **response_options)

    def set_entries(self, *entries):
        self.set_response(build_feed(*entries))

    def get_requests(self):
        return [request for request, _response in self.httpserver.log]
