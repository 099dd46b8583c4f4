from django.urls import path

from luxward.accounts import views

urlpatterns = [
    path("auth/signout", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    path("auth/signout-everywhere", views.SignOutEverywhereView.as_view()),
    path("me/password", views.PasswordView.as_view()),
    path("me/photo", views.OwnPhotoView.as_view()),
]
