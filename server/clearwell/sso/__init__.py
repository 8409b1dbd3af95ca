"""Single sign-on through the OpenID Connect provider of the operator."""
