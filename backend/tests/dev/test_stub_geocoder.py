import pytest

from dev.stub_geocoder import StubGeocoder


@pytest.mark.parametrize(
    ("address", "match_count"),
    [("14 linden road", 1), ("12 Church Street", 3), ("Nowhere", 0), ("?", 0)],
)
async def test_stub_geocoder_matches_every_word(address, match_count):
    assert len(await StubGeocoder().find_address(address)) == match_count
