from django.urls import path

from luxward.notifications import views

urlpatterns = [
    path("me/push-token", views.PushTokenView.as_view()),
    path("pushes/<uuid:push_id>/confirm", views.ConfirmPushView.as_view()),
]
