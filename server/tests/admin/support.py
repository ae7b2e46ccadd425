from bs4 import BeautifulSoup
from fastapi.testclient import TestClient

from dev.sign_in import StandInIdentityProvider
from porchlight.admin.console import create_console

CONSOLE_URL = "https://console.example"


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


class ConsoleClient(TestClient):
    def __init__(self, settings, identity_provider=None):
        console = create_console(settings, identity_provider or StandInIdentityProvider())
        super().__init__(console, base_url=CONSOLE_URL)
        self.csrf_token = ""

    def sign_in(self):
        page = parse_page(self.get("/sign-in/start"))
        self.csrf_token = page.select_one("[name=csrf_token]")["value"]

    def is_signed_in(self):
        return self.get("/").url.path == "/"

    def submit_form(self, path, files=None, **fields):
        return self.post(path, data={"csrf_token": self.csrf_token, **fields}, files=files)
