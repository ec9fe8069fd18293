"""Store the assignees of equipment, and index the lookups of visibility filters"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

BACKFILL = """
    WITH RECURSIVE assignments (equipment_id, user_id) AS (
        SELECT equipment_id, unnest(assignee_ids) FROM interventions WHERE NOT deleted
        UNION
        SELECT child.id, user_id
        FROM assignments JOIN equipment child ON child.parent_id = assignments.equipment_id
    )
    UPDATE equipment SET assignee_ids = assignees.user_ids
    FROM (
        SELECT equipment_id, array_agg(user_id ORDER BY user_id) AS user_ids
        FROM assignments GROUP BY equipment_id
    ) assignees
    WHERE equipment.id = assignees.equipment_id
"""


def upgrade() -> None:
    op.add_column(
        "equipment",
        sa.Column("assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    op.execute(BACKFILL)
    op.alter_column("equipment", "assignee_ids", server_default=None)
    for column_name in ("assignee_ids", "document_ids"):
        op.create_index(
            f"ix_equipment_{column_name}",
            "equipment",
            [column_name],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        )
    for table_name in ("equipment", "meters"):
        op.create_index(f"ix_{table_name}_id", table_name, ["id"], postgresql_using="hash")


def downgrade() -> None:
    op.drop_index("ix_meters_id")
    op.drop_index("ix_equipment_id")
    op.drop_index("ix_equipment_document_ids")
    op.drop_column("equipment", "assignee_ids")
