"""The application factory: `uvicorn --factory app.main:create_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.body_limit import BodyLimitMiddleware
from app.config import Settings
from app.database import create_database_engine
from app.errors import register_error_handler
from app.routers import (
    app_links,
    auth,
    fonts,
    health,
    media,
    share_content,
    share_events,
    shares,
    viewer,
)
from app.schemas.errors import ErrorResponse
from app.services.event_hub import EventHub
from app.services.maintenance import run_maintenance_periodically


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = app.state.engine = create_database_engine(settings.database_url)
    event_hub = app.state.event_hub = EventHub(settings)
    tasks = [
        asyncio.create_task(event_hub.run_listener()),
        asyncio.create_task(run_maintenance_periodically(engine, settings, event_hub)),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    await engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = FastAPI(
        title="Snipfold",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    register_error_handler(app)
    app.include_router(health.router)
    app.include_router(fonts.router)
    app.include_router(media.router)
    app.include_router(auth.router)
    app.include_router(shares.router)
    app.include_router(share_content.router)
    app.include_router(share_events.router)
    app.include_router(app_links.router)
    app.include_router(viewer.router)
    return app
