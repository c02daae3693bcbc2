from datetime import datetime, time, timedelta
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

import time_machine

from sites.links import get_subdomain_url


def get_host(site):
    return urlsplit(get_subdomain_url(site)).netloc


def open_page(browser, site, path="/", **kwargs):
    return browser.get(path, HTTP_HOST=get_host(site), **kwargs)


def submit_form(browser, site, path, data, **kwargs):
    return browser.post(path, data, HTTP_HOST=get_host(site), **kwargs)


def travel_to(site, day_offset, local_time=time(12)):
    """Set the clock to `local_time`, `day_offset` days after the wedding date, in the site's time zone."""
    local_date = site.wedding_date + timedelta(days=day_offset)
    return time_machine.travel(datetime.combine(local_date, local_time, ZoneInfo(site.time_zone)))
