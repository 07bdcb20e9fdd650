import io
import json
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image

PROJECT_ID = "3f2b8c1e-5d4a-4b7e-9c60-1a2b3c4d5e6f"
TITLE = "Summer in Lisbon"


def create_page(color="white", size=(200, 250), image_format="JPEG"):
    buffer = io.BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format)
    return buffer.getvalue()


def create_archive(entries, compression=ZIP_DEFLATED):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def create_document(page_count=3, **project_fields):
    cover = {"isCover": True, "coverStyle": "hard", "spineColor": "#1F5673", "layers": []}
    page = {"isCover": False, "coverStyle": None, "spineColor": None, "layers": []}
    return {
        "formatVersion": 1,
        "project": {"type": "book", "title": TITLE, "width": 200, "height": 250, **project_fields},
        "pages": [cover] + [page] * (page_count - 1),
    }


def create_book(page_count=3, **project_fields):
    document = create_document(page_count, **project_fields)
    return create_archive({"project.json": json.dumps(document)})


def create_area(**fields):
    return {"x": 100, "y": 50, "width": 80, "height": 20, "rotation": 0, "label": "Map", **fields}


def create_parts(page_count=3, book=None, pages=None, annotations=None, **project_fields):
    """Return the parts of an upload, in the format of HTTPX's `files` argument."""
    if book is None:
        book = create_book(page_count, **project_fields)
    if pages is None:
        pages = [create_page()] * page_count
    parts = [("book", ("book.lambook", book))]
    parts += [("pages", ("page.jpg", page)) for page in pages]
    if annotations is not None:
        parts.append(("annotations", ("annotations.json", json.dumps(annotations).encode())))
    return parts


def upload_parts(client, headers, parts, project_id=PROJECT_ID):
    return client.put(f"/shares/{project_id}", headers=headers, files=parts)


def upload_share(client, headers, project_id=PROJECT_ID, **part_options):
    return upload_parts(client, headers, create_parts(**part_options), project_id)


def list_shares(client, headers):
    return client.get("/shares", headers=headers).json()


def update_share(client, headers, body, project_id=PROJECT_ID):
    return client.patch(f"/shares/{project_id}", headers=headers, json=body)


def get_share_token(response):
    return response.json()["webLink"].rpartition("/")[2]


def set_passcode(client, headers, passcode, project_id=PROJECT_ID):
    """Return the access key."""
    return update_share(client, headers, {"passcode": passcode}, project_id).json()["accessKey"]


def get_manifest(client, token):
    return client.get(f"/shares/{token}/manifest").json()


def get_version(client, token):
    return get_manifest(client, token)["version"]
