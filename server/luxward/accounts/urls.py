from django.urls import path

from luxward.accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
]
