"""Generates values that are at the edge of a schema, or outside it."""

from hypothesis import strategies as st

from tests.fuzzing.support import OPENAPI

HOSTILE_TEXTS = [
    *("", " ", "\x00", "a\x00b", "\ud83d", "a\udc00", "\r\nX: y", "%", "'", "\\", "é🔧", "../.."),
    *("a" * 200, "ß" * 201, "NaN", "-1", "1e999", "9" * 5000, "²", "[" * 2000, "null"),
]
EDGE_NUMBERS = [0, 1, -1, 0.0001, 2.5, 99_999_999_999.9999, -99_999_999_999.9999]
EDGE_INTEGERS = [0, 1, 2, 2**31 - 1, 2**31, 2**53 - 1, 2**63]
EDGE_TEXTS_BY_FORMAT = {
    "date": ["2026-01-05", "2028-02-29", "1900-01-01", "2999-12-31", "0001-01-01", "9999-12-31"],
    "date-time": [
        *("2026-01-05T08:00:00Z", "2026-01-05T08:00:00.123456789+23:59", "1900-01-01T00:00:00Z"),
        *("2999-12-31T23:59:59.999Z", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    ],
}

hostile_texts = st.sampled_from(HOSTILE_TEXTS) | st.text(st.characters(), max_size=12)
hostile_values = st.recursive(
    st.sampled_from([None, True, 10**400, 1e308, 5e-324, float("nan"), float("inf"), -0.0])
    | hostile_texts,
    lambda values: (
        st.lists(values, max_size=2) | st.dictionaries(hostile_texts, values, max_size=2)
    ),
    max_leaves=3,
)


def resolve_schema(schema):
    return (
        OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
        if "$ref" in schema
        else schema
    )


def build_number_strategy(schema):
    edges = EDGE_INTEGERS if schema["type"] == "integer" else EDGE_NUMBERS
    bounds = [schema[name] for name in ("minimum", "maximum") if name in schema]
    return st.sampled_from(edges + bounds)


def build_object_strategy(schema, choose_ids):
    fields = {
        name: build_value_strategy(field, choose_ids, name)
        for name, field in schema.get("properties", {}).items()
    }
    required = {name: fields.pop(name) for name in schema.get("required", [])}
    return st.fixed_dictionaries(required, optional=fields)


def build_value_strategy(schema, choose_ids, field_name):
    """Generate values of the right JSON type. `choose_ids` maps a field's name to a strategy."""
    schema = resolve_schema(schema)
    match schema:
        case {"anyOf": options}:
            return st.one_of(build_value_strategy(item, choose_ids, field_name) for item in options)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": "uuid"}:
            return choose_ids(field_name)
        case {"format": text_format}:
            return st.sampled_from(EDGE_TEXTS_BY_FORMAT[text_format])
        case {"type": "string"}:
            return st.sampled_from(["noise", "1", "yes"]) | hostile_texts
        case {"type": "integer" | "number"}:
            return build_number_strategy(schema)
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "array", "items": items}:
            return st.lists(build_value_strategy(items, choose_ids, field_name), max_size=3)
        case {"type": "object"}:
            return build_object_strategy(schema, choose_ids)
    return st.none()


def build_change_strategy(collection, choose_ids):
    """Generate a few fields of a payload, so that the rest stays valid and reaches the rules."""
    schema = resolve_schema({"$ref": f"{collection.model.__name__}Payload"})
    typed_fields = st.one_of(
        st.tuples(st.just(name), build_value_strategy(field, choose_ids, name))
        for name, field in schema["properties"].items()
    )
    names = st.sampled_from([*schema["properties"], "id", "rev", "organisationId", "number"])
    hostile_fields = st.tuples(names | hostile_texts, hostile_values)
    return (
        st.lists(typed_fields, min_size=1, max_size=3).map(dict)
        | st.lists(typed_fields, min_size=1, max_size=1).map(dict)
        | st.lists(hostile_fields, min_size=1, max_size=1).map(dict)
    )


def list_edge_values(schema):
    """List the edge values of `schema`. The first is an ordinary one, and ids are left out."""
    schema = resolve_schema(schema)
    match schema:
        case {"anyOf": options}:
            return [value for option in options for value in list_edge_values(option)]
        case {"enum": values}:
            return values
        case {"format": text_format}:
            return EDGE_TEXTS_BY_FORMAT.get(text_format, [])
        case {"type": "string"}:
            return ["a", "a\x00", "\ud83d"]
        case {"type": "integer"}:
            return [2, schema.get("maximum", 2**53 - 1), 2**63]
        case {"type": "number"}:
            return [2, 0.0001, *EDGE_NUMBERS[-2:]]
        case {"type": "array", "items": items}:
            return [[value] for value in list_edge_values(items)]
        case {"properties": properties}:
            edges = {name: list_edge_values(field) for name, field in properties.items()}
            ordinary = {name: edges[name][0] for name in schema.get("required", []) if edges[name]}
            return [ordinary | {name: value} for name in edges for value in edges[name]]
    return []


def list_edge_changes(collection):
    """List payloads of one field each, for every edge value of every field."""
    return list_edge_values({"$ref": f"{collection.model.__name__}Payload"})
