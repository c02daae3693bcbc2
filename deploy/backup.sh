#!/usr/bin/env bash
# Writes the database and the uploads to a new directory while the server runs. Usage: backup.sh OUTPUT_DIRECTORY
set -euo pipefail
: "${DATABASE_URL:?}" "${DATA_DIRECTORY:?}"
output_directory=${1:?Usage: backup.sh OUTPUT_DIRECTORY}

mkdir --parents "$DATA_DIRECTORY/media"
umask 077
mkdir "$output_directory"
# An upload is written before its row, so dumping first leaves no new row without its file.
pg_dump --format custom --file "$output_directory/database.dump" "$DATABASE_URL"
# Status 1 means that a file changed while tar read the directory.
tar --create --file "$output_directory/media.tar" --directory "$DATA_DIRECTORY" media || [ $? -eq 1 ]
