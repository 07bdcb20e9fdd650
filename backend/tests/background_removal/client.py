from tests.background_removal.images import create_photo, encode_image

ROUTE = "/media/remove-background"
PHOTO_JPEG = encode_image(create_photo())


def post_image(client, content=PHOTO_JPEG, **options):
    return client.post(ROUTE, files={"image": ("photo.jpg", content, "image/jpeg")}, **options)


def list_job_paths(spool, pattern="*"):
    return list(spool.jobs_directory.glob(pattern))
