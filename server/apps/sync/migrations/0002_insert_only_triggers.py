from django.db import migrations

CREATE_FUNCTION = """
CREATE FUNCTION sync_refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is not allowed on insert-only table %', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'integrity_constraint_violation';
END
$$
"""


class Migration(migrations.Migration):
    dependencies = [("sync", "0001_initial")]

    operations = [
        migrations.RunSQL([CREATE_FUNCTION], "DROP FUNCTION sync_refuse_modification()"),
        *(
            migrations.RunSQL(
                f"CREATE TRIGGER insert_only BEFORE UPDATE OR DELETE ON {table} "
                "FOR EACH ROW EXECUTE FUNCTION sync_refuse_modification()",
                f"DROP TRIGGER insert_only ON {table}",
            )
            for table in ("sync_purchase", "sync_void", "sync_ledgercorrection")
        ),
    ]
