from config.urls import urlpatterns as product_patterns

urlpatterns = [*product_patterns]
