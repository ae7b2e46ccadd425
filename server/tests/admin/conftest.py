import pytest

from dev.sign_in import EDITOR_EMAIL
from porchlight.admin.settings import ConsoleSettings
from tests.admin.support import CONSOLE_URL, ConsoleClient


@pytest.fixture
def console_settings(settings):
    return ConsoleSettings(
        **settings.model_dump(exclude_unset=True),
        console_url=CONSOLE_URL,
        session_secret="s" * 32,
        editor_emails=EDITOR_EMAIL,
    )


@pytest.fixture
def visitor(console_settings):
    with ConsoleClient(console_settings) as client:
        yield client


@pytest.fixture
def editor(visitor):
    visitor.sign_in()
    return visitor
