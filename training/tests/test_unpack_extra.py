import subprocess

from unpack_extra import read_blob


def test_a_blob_is_read_from_any_of_the_clones(tmp_path):
    clones = [tmp_path / "first", tmp_path / "second"]
    for clone in clones:
        subprocess.run(["git", "init", "--quiet", "--bare", clone], check=True)
    command = ["git", "--git-dir", clones[1], "hash-object", "-w", "--stdin"]
    blob = subprocess.check_output(command, input=b"photo").decode()[:12]

    assert read_blob([clone / "objects" for clone in clones], blob) == b"photo"
