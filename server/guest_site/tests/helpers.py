from urllib.parse import urlsplit

from sites.links import get_subdomain_url


def get_host(site):
    return urlsplit(get_subdomain_url(site)).netloc


def open_page(browser, site, path="/", **kwargs):
    return browser.get(path, HTTP_HOST=get_host(site), **kwargs)


def submit_form(browser, site, path, data, **kwargs):
    return browser.post(path, data, HTTP_HOST=get_host(site), **kwargs)
