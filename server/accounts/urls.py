from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code/request", views.SignInCodeView.as_view()),
    path("auth/code/verify", views.CodeSignInView.as_view()),
    path("auth/password", views.PasswordSignInView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/password", views.PasswordView.as_view()),
]
