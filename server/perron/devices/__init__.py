"""Device tokens, notification preferences and push delivery."""
