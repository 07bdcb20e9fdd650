from typing import Literal

CutoutOutput = Literal["full", "edges"]

IMAGE_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["image"],
                "properties": {
                    "image": {
                        "type": "string",
                        "format": "binary",
                        "description": "A JPEG, PNG, WebP or GIF of up to 25 MB and 50 megapixels",
                    }
                },
            }
        }
    },
}
