from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.builders import build_commitment, build_occurrence, build_profile, build_record

# The examples of one test share its account, so each example uses new record ids.
seeded_settings = settings(
    derandomize=True,
    max_examples=30,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

# Unlike st.text(), st.characters() includes lone surrogates.
any_text = st.text(st.characters())
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children) | st.dictionaries(any_text, children),
    max_leaves=3,
)


@st.composite
def draw_record_with_arbitrary_field(draw):
    build_valid_record = draw(st.sampled_from([build_profile, build_commitment, build_occurrence]))
    record = build_valid_record()
    fields = draw(st.sampled_from([record["payload"], record]))
    fields[draw(st.sampled_from(sorted(fields.keys() - {"id"})))] = draw(json_values)
    return record


@seeded_settings
@given(records=st.lists(draw_record_with_arbitrary_field(), min_size=20, max_size=20))
def test_record_with_an_arbitrary_field_never_fails_its_batch(device, records):
    results = device.push_records(*[record | {"id": str(uuid4())} for record in records])

    assert len(results) == 20


@seeded_settings
@given(order=st.permutations(range(5)), split_index=st.integers(0, 4))
def test_winner_is_the_same_in_any_order_of_arrival(device, order, split_index):
    record_id = str(uuid4())
    expected_winner = build_record("profile", record_id, 3, deleted_at=3, payload=None)
    versions = [
        build_profile(record_id, updated_at=1),
        build_record("profile", record_id, 2, deleted_at=2, payload=None),
        expected_winner,
        build_profile(record_id, updated_at=4, deleted_at=4),
        build_profile(record_id, updated_at=5),
    ]
    arrivals = [versions[index] for index in order]

    device.push_records(*arrivals[:split_index])
    results = device.push_records(*arrivals[split_index:])

    assert results[-1]["record"] == expected_winner
