"""JSON logs, one line per entry. They never contain tokens or users' text."""

import logging
import traceback
from typing import Literal

import structlog
from structlog.typing import ExcInfo

LogLevel = Literal["info", "warning", "error"]


def format_exception(exc_info: ExcInfo) -> str:
    """Omit the exception's message: database and token errors quote the values involved."""
    error_type, _, frames = exc_info
    return "".join(traceback.format_tb(frames)) + f"{error_type.__module__}.{error_type.__name__}"


def configure_logging(level: LogLevel = "info") -> None:
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    # Libraries log through the standard library; their warnings get the same format.
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *processors],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
