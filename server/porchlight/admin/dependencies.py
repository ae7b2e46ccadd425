"""Gives routes the objects that `create_console` stores in the application's state."""

from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy import Engine

from porchlight.admin.identity import IdentityProvider
from porchlight.admin.settings import ConsoleSettings


def get_settings(request: Request) -> ConsoleSettings:
    return cast(ConsoleSettings, request.app.state.settings)


def get_engine(request: Request) -> Engine:
    return cast(Engine, request.app.state.engine)


def get_identity_provider(request: Request) -> IdentityProvider:
    return cast(IdentityProvider, request.app.state.identity_provider)


SettingsDependency = Annotated[ConsoleSettings, Depends(get_settings)]
# Routes open their own session: one held by a dependency can deadlock the thread pool under load.
EngineDependency = Annotated[Engine, Depends(get_engine)]
ProviderDependency = Annotated[IdentityProvider, Depends(get_identity_provider)]
