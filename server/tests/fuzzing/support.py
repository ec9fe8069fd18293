"""The settings of the property tests, and the API's published contract."""

import json
import os
from functools import cache
from pathlib import Path

import jsonschema_rs
from hypothesis import HealthCheck, Phase, settings

# FUZZ_FACTOR=20 runs 20 times as many examples, on random seeds.
FUZZ_FACTOR = int(os.environ.get("FUZZ_FACTOR", "1"))
FAR_FUTURE = "2999-01-01T00:00:00.000Z"
OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())


def limit_examples(example_count):
    return settings(
        max_examples=example_count * FUZZ_FACTOR,
        derandomize=FUZZ_FACTOR == 1,
        database=None,
        deadline=None,
        # An example changes the database, so a shrunk one would not run on the same state.
        phases=[Phase.explicit, Phase.generate],
        suppress_health_check=list(HealthCheck),
    )


@cache
def build_validator(schema_name):
    schema = {"$ref": f"#/components/schemas/{schema_name}", "components": OPENAPI["components"]}
    return jsonschema_rs.Draft202012Validator(schema, validate_formats=True)


def check_contract(schema_name, body):
    build_validator(schema_name).validate(body)
