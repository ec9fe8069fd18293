"""Add commercial records and indexes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_type", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_attachments_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_file_key"), "attachments", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_attachments_organisation_id_change_number"),
        "attachments",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_index(op.f("ix_attachments_parent_id"), "attachments", ["parent_id"], unique=False)
    op.create_table(
        "contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.Column("notice_days", sa.Integer(), nullable=False),
        sa.Column("equipment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("notified_end", sa.Date(), nullable=True),
        sa.Column("party_type", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_contracts_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
    )
    op.create_index(
        op.f("ix_contracts_organisation_id_change_number"),
        "contracts",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_index(op.f("ix_contracts_party_id"), "contracts", ["party_id"], unique=False)
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_customers_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_organisation_id_change_number"),
        "customers",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_suppliers_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
    )
    op.create_index(
        op.f("ix_suppliers_organisation_id_change_number"),
        "suppliers",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_table(
        "hourly_rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("cost", sa.Numeric(precision=15, scale=4), nullable=True),
        sa.Column("sale_price", sa.Numeric(precision=15, scale=4), nullable=True),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_hourly_rates_organisation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_hourly_rates_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hourly_rates")),
    )
    op.create_index(
        op.f("ix_hourly_rates_organisation_id_change_number"),
        "hourly_rates",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_table(
        "item_prices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("cost", sa.Numeric(precision=15, scale=4), nullable=True),
        sa.Column("sale_price", sa.Numeric(precision=15, scale=4), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_item_prices_item_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_item_prices_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_item_prices_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_item_prices")),
    )
    op.create_index(op.f("ix_item_prices_item_id"), "item_prices", ["item_id"], unique=False)
    op.create_index(
        op.f("ix_item_prices_organisation_id_change_number"),
        "item_prices",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("total", sa.Numeric(precision=15, scale=4), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("received_line_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("party_type", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["intervention_id"], ["interventions.id"], name=op.f("fk_invoices_intervention_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_invoices_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
    )
    op.create_index(
        op.f("ix_invoices_organisation_id_change_number"),
        "invoices",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_index(op.f("ix_invoices_party_id"), "invoices", ["party_id"], unique=False)
    op.create_index(op.f("ix_invoices_quote_id"), "invoices", ["quote_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("total", sa.Numeric(precision=15, scale=4), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("received_line_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("party_type", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["intervention_id"], ["interventions.id"], name=op.f("fk_orders_intervention_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_orders_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_organisation_id_change_number"),
        "orders",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_party_id"), "orders", ["party_id"], unique=False)
    op.create_index(op.f("ix_orders_quote_id"), "orders", ["quote_id"], unique=False)
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("total", sa.Numeric(precision=15, scale=4), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("received_line_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("party_type", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["intervention_id"], ["interventions.id"], name=op.f("fk_quotes_intervention_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_quotes_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(
        op.f("ix_quotes_organisation_id_change_number"),
        "quotes",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_index(op.f("ix_quotes_party_id"), "quotes", ["party_id"], unique=False)
    op.create_index(op.f("ix_quotes_quote_id"), "quotes", ["quote_id"], unique=False)
    op.create_table(
        "refused_issues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("move_id", sa.Uuid(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=15, scale=4), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["intervention_id"],
            ["interventions.id"],
            name=op.f("fk_refused_issues_intervention_id"),
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_refused_issues_item_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisations.id"],
            name=op.f("fk_refused_issues_organisation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_refused_issues_store_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_refused_issues_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refused_issues")),
    )
    op.create_index(
        op.f("ix_refused_issues_intervention_id"),
        "refused_issues",
        ["intervention_id"],
        unique=False,
    )
    op.create_index(op.f("ix_refused_issues_move_id"), "refused_issues", ["move_id"], unique=False)
    op.create_index(
        op.f("ix_refused_issues_organisation_id_change_number"),
        "refused_issues",
        ["organisation_id", "change_number"],
        unique=False,
    )
    op.create_index(
        "ix_history_entries_activities",
        "history_entries",
        ["organisation_id", "change_number"],
        unique=False,
        postgresql_where=sa.text("collection = 'interventions' AND action != 'create'"),
    )
    op.add_column("interventions", sa.Column("customer_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_interventions_customer_id"), "interventions", "customers", ["customer_id"], ["id"]
    )
    op.add_column(
        "media_files", sa.Column("orphaned_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.create_index(
        op.f("ix_notifications_user_id_change_number"),
        "notifications",
        ["user_id", "change_number"],
        unique=False,
    )
    op.add_column("stock_moves", sa.Column("order_id", sa.Uuid(), nullable=True))
    op.add_column("stock_moves", sa.Column("order_line_id", sa.Uuid(), nullable=True))
    op.add_column("stock_moves", sa.Column("next_move_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_stock_moves_order_id"), "stock_moves", ["order_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_stock_moves_order_id"), "stock_moves", "orders", ["order_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_stock_moves_order_id"), "stock_moves", type_="foreignkey")
    op.drop_index(op.f("ix_stock_moves_order_id"), table_name="stock_moves")
    op.drop_column("stock_moves", "next_move_id")
    op.drop_column("stock_moves", "order_line_id")
    op.drop_column("stock_moves", "order_id")
    op.drop_index(op.f("ix_notifications_user_id_change_number"), table_name="notifications")
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.drop_column("media_files", "orphaned_at")
    op.drop_constraint(op.f("fk_interventions_customer_id"), "interventions", type_="foreignkey")
    op.drop_column("interventions", "customer_id")
    op.drop_index(
        "ix_history_entries_activities",
        table_name="history_entries",
        postgresql_where=sa.text("collection = 'interventions' AND action != 'create'"),
    )
    op.drop_index(
        op.f("ix_refused_issues_organisation_id_change_number"), table_name="refused_issues"
    )
    op.drop_index(op.f("ix_refused_issues_move_id"), table_name="refused_issues")
    op.drop_index(op.f("ix_refused_issues_intervention_id"), table_name="refused_issues")
    op.drop_table("refused_issues")
    op.drop_index(op.f("ix_quotes_quote_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_party_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_organisation_id_change_number"), table_name="quotes")
    op.drop_table("quotes")
    op.drop_index(op.f("ix_orders_quote_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_party_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_organisation_id_change_number"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_invoices_quote_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_party_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_organisation_id_change_number"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_index(op.f("ix_item_prices_organisation_id_change_number"), table_name="item_prices")
    op.drop_index(op.f("ix_item_prices_item_id"), table_name="item_prices")
    op.drop_table("item_prices")
    op.drop_index(op.f("ix_hourly_rates_organisation_id_change_number"), table_name="hourly_rates")
    op.drop_table("hourly_rates")
    op.drop_index(op.f("ix_suppliers_organisation_id_change_number"), table_name="suppliers")
    op.drop_table("suppliers")
    op.drop_index(op.f("ix_customers_organisation_id_change_number"), table_name="customers")
    op.drop_table("customers")
    op.drop_index(op.f("ix_contracts_party_id"), table_name="contracts")
    op.drop_index(op.f("ix_contracts_organisation_id_change_number"), table_name="contracts")
    op.drop_table("contracts")
    op.drop_index(op.f("ix_attachments_parent_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_organisation_id_change_number"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_file_key"), table_name="attachments")
    op.drop_table("attachments")
