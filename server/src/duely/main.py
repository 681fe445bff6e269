"""The production entry point: `python -m duely.main`."""

from duely.app import create_app
from duely.auth.google import CertificateCache, GoogleTokenVerifier
from duely.config import Settings, load_settings
from duely.logs import configure_logging
from duely.serving import create_server


def main() -> None:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    token_verifier = GoogleTokenVerifier(settings.google_client_ids, CertificateCache())
    create_server(create_app(settings, token_verifier), settings).run()


if __name__ == "__main__":
    main()
