import uuid

import boto3
import pytest
from moto.server import ThreadedMotoServer


@pytest.fixture(scope="session")
def s3_endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield "http://{}:{}".format(*server.get_host_and_port())
    server.stop()


@pytest.fixture(params=["disk", "s3"])
def storage_backend(request, settings):
    """Runs the test once on local disk and once on an S3-compatible server on loopback."""
    if request.param == "disk":
        return
    endpoint_url, bucket_name = request.getfixturevalue("s3_endpoint_url"), uuid.uuid4().hex
    credentials = {"aws_access_key_id": "test", "aws_secret_access_key": "test"}
    client = boto3.client("s3", endpoint_url=endpoint_url, region_name="us-east-1", **credentials)
    client.create_bucket(Bucket=bucket_name)
    options = {"endpoint_url": endpoint_url, "bucket_name": bucket_name, "access_key": "test", "secret_key": "test"}
    settings.STORAGES = {
        **settings.STORAGES,
        "default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options},
    }
