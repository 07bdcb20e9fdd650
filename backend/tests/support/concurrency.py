from concurrent.futures import ThreadPoolExecutor


def map_concurrently(function, arguments):
    with ThreadPoolExecutor(max_workers=len(arguments)) as executor:
        return list(executor.map(function, arguments))
