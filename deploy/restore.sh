#!/usr/bin/env bash
# Restores the output of backup.sh into an empty database. Usage: restore.sh BACKUP_DIRECTORY
set -euo pipefail
: "${DATABASE_URL:?}" "${DATA_DIRECTORY:?}"
backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}

# A database that already has the tables makes the transaction fail, and is left unchanged.
pg_restore --single-transaction --no-owner --dbname "$DATABASE_URL" "$backup_directory/database.dump"
tar --extract --file "$backup_directory/media.tar" --directory "$DATA_DIRECTORY"
