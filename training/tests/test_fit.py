import torch
from torch import nn

import fit


def test_training_starts_from_a_checkpoint_that_has_only_weights(tmp_path, monkeypatch):
    monkeypatch.setattr(fit, "WORK", tmp_path)
    run = fit.Run("model", minutes=0.0001, learning_rate=lambda _: 0.0)
    saved, network = nn.Linear(3, 1), nn.Linear(3, 1)
    torch.save({"weights": saved.state_dict()}, run.checkpoint_path)

    fit.fit(run, network, loss=lambda: network(torch.ones(3)).sum(), score=lambda: None)

    torch.testing.assert_close(network.state_dict(), saved.state_dict())
