import pytest

from core.rate_limits import get_client_address


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::/64"),
    ],
)
def test_a_client_is_its_ipv4_address_or_its_ipv6_network(rf, remote_address, expected):
    assert get_client_address(rf.get("/", REMOTE_ADDR=remote_address)) == expected
