"""The development counterpart of folga.main."""

from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import ConsoleMailer, FakeIdentityVerifier, FakePurchaseVerifier
from dev.settings import DevSettings
from folga.app import create_app
from folga.context import Services
from folga.settings import load_settings
from folga.worker import create_celery_app

settings = load_settings(DevSettings)
services = Services(
    identity_verifier=FakeIdentityVerifier(),
    purchase_verifier=FakePurchaseVerifier(),
    mailer=ConsoleMailer(),
)

# Only the browser preview needs CORS. Wrapping the whole app adds the headers to 413 and 500 too.
app = CORSMiddleware(
    create_app(settings, services),
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
celery_app = create_celery_app(settings, services)
