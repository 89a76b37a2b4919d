from tests.support.builders import OTHER_ID, build_profile
from tests.support.processes import run_python


def test_pull_with_the_current_epoch_succeeds(device):
    assert device.get_pull(epoch=device.epoch).status_code == 200


def test_pull_with_another_epoch_returns_409_with_the_current_one(device):
    response = device.get_pull(epoch=OTHER_ID)

    assert (response.status_code, response.json()["epoch"]) == (409, device.epoch)


def test_push_with_another_epoch_returns_409_with_the_current_one(device):
    response = device.post_push([build_profile()], epoch=OTHER_ID)

    assert (response.status_code, response.json()["epoch"]) == (409, device.epoch)


def test_push_with_another_epoch_stores_nothing(device):
    device.post_push([build_profile()], epoch=OTHER_ID)

    assert device.pull_records() == []


def test_rotate_epoch_command_resets_devices_of_a_running_server(device, database_url):
    previous_epoch = device.epoch

    run_python("-m", "folga.rotate_epoch", environment={"DATABASE_URL": database_url})

    assert device.get_pull(epoch=previous_epoch).status_code == 409
