from django.urls import path

from luxward.accounts import views

urlpatterns = [
    path("auth/signout", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
]
