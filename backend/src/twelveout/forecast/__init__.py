"""The forecast rules that a webhook needs. test-vectors/ keeps them equal to the app's."""
