"""Production entry point: `uvicorn folga.main:app` and `celery -A folga.main:celery_app`."""

from folga.app import create_app
from folga.auth.google import GoogleIdentityVerifier
from folga.context import Services
from folga.entitlements.verifier import RejectingPurchaseVerifier
from folga.mail.smtp import SmtpMailer
from folga.settings import ProductionSettings, load_settings
from folga.worker import create_celery_app

settings = load_settings(ProductionSettings)
services = Services(
    identity_verifier=GoogleIdentityVerifier(settings.google_client_ids),
    purchase_verifier=RejectingPurchaseVerifier(),
    mailer=SmtpMailer(settings),
)

app = create_app(settings, services)
celery_app = create_celery_app(settings, services)
