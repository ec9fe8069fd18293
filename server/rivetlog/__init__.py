"""The Rivetlog server."""

from importlib.metadata import version

SERVER_VERSION = version("rivetlog")
