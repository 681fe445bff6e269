"""Writes `openapi.json` in the working directory: `python -m duely.openapi [--check]`."""

import argparse
import json
from pathlib import Path

from duely.app import create_app
from duely.auth.google import CertificateCache, GoogleTokenVerifier
from duely.config import Settings
from duely.contract import build_openapi_document

OUTPUT_PATH = Path("openapi.json")


def render_document() -> str:
    # The app is never started, so nothing uses these values.
    settings = Settings(database_url="postgresql://", google_client_ids=["unused"], redis_url=None)
    app = create_app(settings, GoogleTokenVerifier(settings.google_client_ids, CertificateCache()))
    return json.dumps(build_openapi_document(app), indent=2, ensure_ascii=False) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is stale")
    document = render_document()
    if not parser.parse_args().check:
        OUTPUT_PATH.write_text(document, encoding="utf-8")
    elif OUTPUT_PATH.read_text(encoding="utf-8") != document:
        raise SystemExit(f"{OUTPUT_PATH} is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
